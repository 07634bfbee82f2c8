import { useState } from 'react';

/** The selected rows of a list, at most `maxCount`. */
export function useSelection(maxCount) {
  const [isActive, setIsActive] = useState(false);
  const [items, setItems] = useState([]);
  const hasItem = ({ id }) => items.some((item) => item.id === id);

  return {
    isActive,
    items,
    hasItem,
    setItems,
    toggleItem(toggledItem) {
      if (hasItem(toggledItem)) setItems(items.filter((item) => item.id !== toggledItem.id));
      else if (items.length < maxCount) setItems([...items, toggledItem]);
    },
    startSelecting: () => setIsActive(true),
    stopSelecting() {
      setIsActive(false);
      setItems([]);
    },
  };
}
