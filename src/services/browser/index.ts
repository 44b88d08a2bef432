import { commonServices } from "../common";
import type { Services } from "../services";
import { browserFiles } from "./files";
import { browserMail } from "./mail";
import { browserPrinter } from "./printer";
import { browserStorage } from "./storage";

export function createBrowserServices(): Services {
  return {
    ...commonServices,
    storage: browserStorage,
    files: browserFiles,
    printer: browserPrinter,
    mail: browserMail,
  };
}
