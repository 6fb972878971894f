import { createContext, useContext, useEffect } from "react";
import { getRuntime } from "../runtime/runtime.js";

const RuntimeContext = createContext(null);

export function RuntimeProvider({ services, children }) {
  const runtime = getRuntime(services);
  useEffect(() => runtime.startRuntime(), [runtime]);
  return <RuntimeContext value={runtime}>{children}</RuntimeContext>;
}

export const useRuntime = () => useContext(RuntimeContext);

export const useServices = () => useRuntime().services;
