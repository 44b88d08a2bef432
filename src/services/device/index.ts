import AsyncStorage from "@react-native-async-storage/async-storage";

import { commonServices } from "../common";
import type { Services } from "../services";
import { deviceFiles } from "./files";
import { createDeviceMail } from "./mail";
import { devicePrinter } from "./printer";
import { deviceSecrets } from "./secrets";
import { loadSocketFactory } from "./sockets";

export function createDeviceServices(): Services {
  return {
    ...commonServices,
    storage: AsyncStorage,
    files: deviceFiles,
    printer: devicePrinter,
    mail: createDeviceMail(loadSocketFactory(), deviceSecrets),
  };
}
