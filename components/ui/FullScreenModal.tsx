import type { ReactElement } from "react";
import { Modal, type ModalProps } from "react-native";

/** By default, iOS turns the screen to portrait while a modal is open. */
const ORIENTATIONS: ModalProps["supportedOrientations"] = [
  "portrait",
  "portrait-upside-down",
  "landscape",
];

/** A modal that reaches under the system bars, as the screens do. */
export function FullScreenModal(
  props: Pick<ModalProps, "transparent" | "onRequestClose" | "children">,
): ReactElement {
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      {...props}
    />
  );
}
