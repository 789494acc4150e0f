import { createElement, useEffect } from "react";

import type { CodeScannerProps, DateTimePickerProps } from "@/services/device/nativeViews";

const SCAN_EVENTS_PER_CODE = 3;

/**
 * Stands for a native view: it renders a host element and exposes the props of the mounted
 * instance. It does not import react-native, so the fake device also loads in plain Node.
 */
class FakeView<Props extends object> {
  /** Null while the view is not mounted. */
  props: Props | null = null;

  constructor(private readonly testID: string) {}

  protected getMountedProps() {
    if (!this.props) throw new Error(`The view with testID ${this.testID} is not mounted`);
    return this.props;
  }

  createComponent() {
    const { testID } = this;
    const setProps = (props: Props | null) => {
      if (props && this.props) throw new Error(`Only one ${testID} can be mounted at a time`);
      this.props = props;
    };
    return function NativeView(props: Props) {
      useEffect(() => {
        setProps(props);
        return () => setProps(null);
      }, [props]);
      return createElement("View", { testID });
    };
  }
}

export class FakeCodeScanner extends FakeView<CodeScannerProps> {
  constructor() {
    super("code-scanner");
  }

  /** Fires several events before React renders again, as the real scanner does. Call in `act`. */
  scan(value: string) {
    const { onScan } = this.getMountedProps();
    for (let eventIndex = 0; eventIndex < SCAN_EVENTS_PER_CODE; eventIndex += 1) onScan(value);
  }

  emitError() {
    this.getMountedProps().onError();
  }
}

export class FakeDateTimePicker extends FakeView<DateTimePickerProps> {
  constructor() {
    super("date-time-picker");
  }

  /** Call in `act`. */
  pick(value: Date) {
    this.getMountedProps().onChange(value);
  }
}
