import { useEffect, useState } from 'react';
import { useServices } from '../../../core/services/useServices';
import { PROJECT_ORDERS, type ProjectOrder } from './projectSearch';

const FLAG_KEY = 'projectOrder';

/** The list's sort order. It is a preference, so a failure to read or store it is ignored. */
export function useProjectOrder(): [ProjectOrder, (order: ProjectOrder) => void] {
  const { flagStore } = useServices();
  const [order, setOrder] = useState<ProjectOrder>('updated');

  useEffect(() => {
    flagStore.getFlag(FLAG_KEY).then(
      (flag) =>
        setOrder((current) => PROJECT_ORDERS.find((candidate) => candidate === flag) ?? current),
      () => undefined,
    );
  }, [flagStore]);

  function saveOrder(nextOrder: ProjectOrder) {
    setOrder(nextOrder);
    flagStore.setFlag(FLAG_KEY, nextOrder).catch(() => undefined);
  }

  return [order, saveOrder];
}
