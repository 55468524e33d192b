import { useFocusEffect } from "expo-router";
import { Component, type ReactNode, useCallback, useState } from "react";
import { useLibrary, useWorkbench } from "@/components/hooks/use-workbench";

/** Takes no room until the slot gives a banner, and none while its screen is covered. */
export function AdBanner() {
  const { ads } = useWorkbench();
  const isProjectOpen = useLibrary((state) => state.openProjects > 0);
  const [banner, setBanner] = useState<ReactNode>(null);

  useFocusEffect(
    useCallback(() => {
      let isShowing = !isProjectOpen;
      void ads.banner().then((node) => isShowing && setBanner(node));
      return () => {
        isShowing = false;
        setBanner(null);
      };
    }, [ads, isProjectOpen]),
  );

  return banner ? <Silenced>{banner}</Silenced> : null;
}

/** A banner that throws disappears, and the list stays. */
class Silenced extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    return this.state.hasFailed ? null : this.props.children;
  }
}
