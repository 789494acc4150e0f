import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { Platform } from "react-native";

import { NATIVE_VIEWS } from "@/components/device/nativeViews";

jest.mock("expo-camera", () => ({ CameraView: jest.fn(() => null) }));
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const { CodeScanner, DateTimePicker } = NATIVE_VIEWS;
const getLastProps = (mock: unknown) => (mock as jest.Mock).mock.lastCall[0];

describe("the code scanner", () => {
  it("passes on the text of a code", () => {
    const onScan = jest.fn();
    render(<CodeScanner isTorchOn={false} onScan={onScan} onError={jest.fn()} />);

    getLastProps(CameraView).onBarcodeScanned({ type: "code128", data: "AB-1" });

    expect(onScan).toHaveBeenCalledWith("AB-1");
  });

  it("switches the torch on", () => {
    render(<CodeScanner isTorchOn onScan={jest.fn()} onError={jest.fn()} />);

    expect(getLastProps(CameraView).enableTorch).toBe(true);
  });
});

describe("the date and time picker", () => {
  const value = new Date(2027, 2, 1, 9, 0);
  const pickedValue = new Date(2027, 2, 1, 17, 30);

  it("passes on the value picked in the system's control", async () => {
    const onChange = jest.fn();
    render(<DateTimePicker value={value} onChange={onChange} />);

    if (Platform.OS === "android") fireEvent.press(screen.getByRole("button", { name: /Time/ }));
    const control = Platform.OS === "android" ? DateTimePickerAndroid.open : NativeDateTimePicker;
    getLastProps(control).onValueChange({}, pickedValue);

    expect(onChange).toHaveBeenCalledWith(pickedValue);
  });
});
