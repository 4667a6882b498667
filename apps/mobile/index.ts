import { registerRootComponent } from "expo";
import { App } from "./src/navigation/app";

registerRootComponent(App);
