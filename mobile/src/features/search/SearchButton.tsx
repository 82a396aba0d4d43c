import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { commonStrings } from '../../strings/common';
import { IconButton } from '../../ui/IconButton';
import { navigationRef } from '../routes';

export function SearchButton(): ReactNode {
  return (
    <IconButton
      variant="header"
      icon={Search}
      label={commonStrings.search}
      onPress={() => navigationRef.navigate('Search')}
    />
  );
}
