// A phone has every screen in its bundle, so there is nothing to download.
import type { ComponentType } from "react";
import * as screens from "./deferredScreens";

export function usePrefetchDeferredScreens(): void {}

/** Reads the export at render, because with inline requires that is what runs the screen's module. */
export function deferScreen(name: keyof typeof screens): ComponentType<object> {
  return function DeferredScreen(props) {
    const { [name]: screen } = screens;
    const Component = screen as ComponentType<object>;
    return <Component {...props} />;
  };
}
