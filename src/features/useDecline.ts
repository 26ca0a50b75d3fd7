import { useActions } from '../state/useApp';

/** Stops Home from making a one-time offer again. */
export function useDecline(): (offer: string) => void {
  const { savePart } = useActions();
  return (offer) =>
    savePart('declined', (declined) => (declined.includes(offer) ? declined : [...declined, offer]));
}
