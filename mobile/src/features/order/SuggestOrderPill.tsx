import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { orderStrings } from '../../strings/order';
import { Pill } from '../../ui/Pill';
import { openSheet } from '../../ui/sheet/sheetStore';
import { OrderSheet } from './OrderSheet';

export function SuggestOrderPill(): ReactNode {
  return (
    <Pill icon={Sparkles} label={orderStrings.suggest} onPress={() => openSheet(<OrderSheet />)} />
  );
}
