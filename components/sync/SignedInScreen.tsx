import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import { useContext, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Avatar, Header, Screen, Touchable, type ScreenProps } from "@/components/ui";
import { SIZES, SPACING } from "@/constants/theme";
import { useSignedInState } from "@/hooks/useSession";
import { getSelectedMembership } from "@/services/auth/account";

import { SyncBanner, SyncChip } from "./SyncIndicators";

interface SignedInScreenProps extends Omit<ScreenProps, "header"> {
  title: string;
  /** In a tab, it defaults to the organization's name. */
  subtitle?: string;
  /** Header actions. */
  right?: ReactNode;
  /** Forms use the chip, which leaves more room above the keyboard. */
  syncIndicator?: "banner" | "chip" | "none";
}

/** The frame of every screen in an organization: the header and the pending count. */
export function SignedInScreen({
  title,
  subtitle,
  right,
  syncIndicator = "banner",
  ...screenProps
}: SignedInScreenProps): ReactElement {
  const navigation = useNavigation();
  const account = useSignedInState();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;

  const actions = (
    <>
      {syncIndicator === "chip" && <SyncChip />}
      {right}
      {isTab && (
        <Touchable
          aria-label="Your account"
          onPress={() => navigation.navigate("Tabs", { screen: "Settings" })}
          style={styles.avatarButton}
        >
          <Avatar name={account.user.displayName} />
        </Touchable>
      )}
    </>
  );

  return (
    <Screen
      {...screenProps}
      header={
        <>
          <Header
            title={title}
            subtitle={subtitle ?? (isTab ? getSelectedMembership(account)?.orgName : undefined)}
            onBack={isTab ? undefined : () => navigation.goBack()}
            right={actions}
          />
          {syncIndicator === "banner" && <SyncBanner />}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  avatarButton: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    marginRight: SPACING.sm,
  },
});
