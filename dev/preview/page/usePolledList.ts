import { useEffect, useState } from 'react';
import { API_URL } from '../apiUrl';

const POLL_INTERVAL_MS = 1_500;

/** Returns null while the dev server is unreachable. */
export function usePolledList<Item>(path: string): Item[] | null {
  const [items, setItems] = useState<Item[] | null>(null);
  useEffect(() => {
    const fetchItems = () =>
      fetch(API_URL + path)
        .then(response => response.json())
        .then(setItems, () => setItems(null));
    fetchItems();
    const timer = setInterval(fetchItems, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [path]);
  return items;
}
