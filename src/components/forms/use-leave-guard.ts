import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useConfirmDiscard } from '../feedback';
import { goBack } from '../layout';

/**
 * Asks before a screen with unsaved text is left, by any button or gesture. Answers with a function that
 * leaves without asking (backwards, unless told how), for after a save or a delete.
 */
export function useLeaveGuard(dirty: boolean): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const excused = useRef(false);

  usePreventRemove(dirty, ({ data }) => {
    if (excused.current) navigation.dispatch(data.action);
    else void confirmDiscard().then((confirmed) => confirmed && navigation.dispatch(data.action));
  });

  return (navigate = goBack) => {
    excused.current = true;
    navigate();
  };
}
