import type { ComponentType } from "react";

export interface CodeScannerProps {
  isTorchOn: boolean;
  /** Fires repeatedly while a code is in view. */
  onScan: (value: string) => void;
  onError: () => void;
}

export interface DateTimePickerProps {
  value: Date;
  minimumDate?: Date;
  onChange: (value: Date) => void;
}

/** Views that are backed by native code. */
export interface NativeViews {
  /** A camera preview that fills its parent and reads QR codes and common barcodes. */
  CodeScanner: ComponentType<CodeScannerProps>;
  /** An inline control for a date and a time, to be placed in a form or a bottom sheet. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
