import { registerRootComponent } from "expo";

import App from "@/app/App";
import type { Services } from "@/lib/serviceTypes";

export function registerApp(services: Services): void {
  registerRootComponent(() => <App services={services} />);
}
