import { NativeModules } from "react-native";

/** The native side of Android's date and time dialogs. One stays open until a test answers it. */
export const androidPickerModule = {
  open: jest.fn(() => new Promise(() => {})),
  dismiss: jest.fn(async () => true),
};

Object.assign(NativeModules, {
  RNCDatePicker: androidPickerModule,
  RNCTimePicker: androidPickerModule,
  RNCMaterialDatePicker: androidPickerModule,
  RNCMaterialTimePicker: androidPickerModule,
});
