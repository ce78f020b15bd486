import { useRef, useState } from 'react';
import { giveFeedback } from '@/hooks/ui/use-press';
import type { Food } from '@/src/types/nutrition';
import { readyFoodOf, reviewOf, type Review } from './product-review';
import { useBarcodeLookup } from './use-products';

interface BarcodeScan {
  pending: boolean;
  error: Error | null;
  /** What the last barcode stands for. */
  food: Food | null;
  sheet: 'log' | Review | null;
  /** For the camera, which reports one barcode over and over. */
  sight(barcode: string): void;
  lookUp(barcode: string): void;
  retry(): void;
  edit(): void;
  log(food: Food): void;
  close(): void;
}

export function useBarcodeScan(): BarcodeScan {
  const lookup = useBarcodeLookup();
  const lastBarcode = useRef('');
  const [food, setFood] = useState<Food | null>(null);
  const [sheet, setSheet] = useState<BarcodeScan['sheet']>(null);
  const log = (found: Food): void => {
    lookup.reset();
    setFood(found);
    setSheet('log');
  };
  const lookUp = (barcode: string): void => {
    lastBarcode.current = barcode;
    setFood(null);
    lookup.mutate(barcode, {
      onSuccess: (finding) => {
        const ready = readyFoodOf(finding);
        if (ready) log(ready);
        else setSheet(reviewOf(finding));
      },
    });
  };
  return {
    pending: lookup.isPending,
    error: lookup.error,
    food,
    sheet,
    sight: (barcode) => {
      if (barcode === lastBarcode.current) return;
      giveFeedback('select');
      lookUp(barcode);
    },
    lookUp,
    retry: () => lookUp(lastBarcode.current),
    edit: () =>
      setSheet({
        ...reviewOf(food ? { kind: 'stored', food } : { kind: 'unknown', barcode: lastBarcode.current }),
        reason: null,
      }),
    log,
    close: () => setSheet(null),
  };
}
