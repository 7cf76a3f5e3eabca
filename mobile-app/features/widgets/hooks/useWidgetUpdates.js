import { useMemo } from 'react';
import { useBackgroundJob, useSetting } from '../../../hooks';
import { useServices, useStores } from '../../../services/AppContext';
import { useActiveScheme } from '../../settings';
import { createWidgetPalettes } from '../services/widgetPalettes';
import { createWidgetUpdater } from '../services/widgetUpdater';

/** Keeps the home-screen widgets consistent with the records and settings. Mount it once. */
export function useWidgetUpdates() {
  const { widgets } = useServices();
  const stores = useStores();
  const primaryColor = useActiveScheme().color;
  const appearance = useSetting('appearance');

  const updateWidgets = useMemo(() => {
    if (!widgets) return null;
    const palettes = createWidgetPalettes({ primaryColor, appearance });
    return createWidgetUpdater({ widgets, stores, palettes });
  }, [widgets, stores, primaryColor, appearance]);

  useBackgroundJob('widgets', updateWidgets);
}
