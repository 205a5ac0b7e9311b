import { type ComponentType, type ReactNode, Suspense, use } from "react";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { SkeletonList } from "@/components/Skeleton";

type DeferredScreens = typeof import("./deferredScreens");

let screensPromise: Promise<DeferredScreens> | undefined;
let loadedScreens: DeferredScreens | undefined;

export function loadDeferredScreens(): Promise<DeferredScreens> {
  screensPromise ??= import("./deferredScreens").then(screens => {
    loadedScreens = screens;
    return screens;
  });
  return screensPromise;
}

/** Unlike React.lazy, the result does not suspend once the bundle is loaded, which saves 300 ms. */
export function deferScreen(name: keyof DeferredScreens): ComponentType<object> {
  function LoadedScreen(props: object): ReactNode {
    const Component = (loadedScreens ?? use(loadDeferredScreens()))[name] as ComponentType<object>;
    return <Component {...props} />;
  }
  return function DeferredScreen(props) {
    return (
      <Suspense
        fallback={
          <Screen>
            <ScrollContent>
              <SkeletonList />
            </ScrollContent>
          </Screen>
        }
      >
        <LoadedScreen {...props} />
      </Suspense>
    );
  };
}
