import 'react-native';

// FlatList implements this prop, but React Native's TypeScript types omit it.
declare module 'react-native' {
  interface FlatListProps<ItemT> extends VirtualizedListProps<ItemT> {
    /** Memoizes the cell renderer by `renderItem` and `extraData`. */
    strictMode?: boolean;
  }
}
