import { enableScreens } from 'react-native-screens';
import { activateControlsWithSpace } from './activateControlsWithSpace';
import { keepChatScrollAnchored } from './keepChatScrollAnchored';
import { keepFocusAfterSend } from './keepFocusAfterSend';
import { manageSheetFocus } from './manageSheetFocus';
import { suppressClickAfterDrag } from './suppressClickAfterDrag';
import './phoneParity.css';

/** Adds the phone behavior that react-native-web lacks. */
export function enablePhoneParity(): void {
  // Detaches inactive tabs.
  enableScreens();
  activateControlsWithSpace();
  keepChatScrollAnchored();
  keepFocusAfterSend();
  manageSheetFocus();
  suppressClickAfterDrag();
}
