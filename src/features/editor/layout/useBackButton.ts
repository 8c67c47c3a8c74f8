import { useContext, useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { ScreenFocusContext } from '../../../core/database/screenFocusContext';
import { handleBackPress } from '../store/commands';
import { useEditor } from '../store/useEditor';

/** Android's back button closes the details, the sketch, the selection and the tool first. */
export function useBackButton(): void {
  const editor = useEditor();
  const isScreenFocused = useContext(ScreenFocusContext);
  useEffect(() => {
    if (!isScreenFocused || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBackPress(editor),
    );
    return () => subscription.remove();
  }, [editor, isScreenFocused]);
}
