import { useEffect, useState } from 'react';
import { hasStreetMaps, loadStreetMaps, type StreetMapKit } from '@/services/streetMaps';
import { usePreferences } from '@/stores/preferences';

interface Streets {
  kit: StreetMapKit | null;
  failed: boolean;
}

const NO_STREETS: Streets = { kit: null, failed: false };

/** The only caller of Mapbox. It waits for both a token in the build and the user's consent. */
export function useStreets(): Streets {
  const allowed = usePreferences().streetMaps && hasStreetMaps();
  const [streets, setStreets] = useState(NO_STREETS);
  useEffect(() => {
    if (!allowed) return;
    loadStreetMaps().then(
      (kit) => setStreets({ kit, failed: false }),
      () => setStreets({ kit: null, failed: true }),
    );
  }, [allowed]);
  return allowed ? streets : NO_STREETS;
}
