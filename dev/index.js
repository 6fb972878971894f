import { App } from "@hopperwise/mobile/src/App.jsx";
import { registerRootComponent } from "expo";
import { createElement, use } from "react";
import { Platform } from "react-native";

// Unlike import, require evaluates only the module for this platform. The other one would throw.
const { createDevServices } =
  Platform.OS === "web"
    ? require("./preview/createDevServices.js")
    : require("./phone/createDevServices.js");

const servicesPromise = createDevServices();

function DevApp() {
  return createElement(App, { services: use(servicesPromise) });
}

registerRootComponent(DevApp);
