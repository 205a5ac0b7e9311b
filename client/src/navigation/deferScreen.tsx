// A phone has every screen in its bundle, so nothing is deferred.
import type { ComponentType } from "react";
import * as screens from "./deferredScreens";

export function usePrefetchDeferredScreens(): void {}

export function deferScreen(name: keyof typeof screens): ComponentType<object> {
  const { [name]: screen } = screens;
  return screen as ComponentType<object>;
}
