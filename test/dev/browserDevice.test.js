import { createBrowserDevice } from "../../dev/app/standIns/browserDevice";
import device from "../../services/DeviceService";

test("the browser's device has every method of the phone's", () => {
  expect(Object.keys(createBrowserDevice({})).sort()).toEqual(
    [...Object.keys(device), "flattenImage"].sort(),
  );
});
