import { listNodeProps, loadWidgetLayout } from '../../support/widgetExtension';
import { copyPropertyList, widgetState } from './nativeWidgets';

const DEFAULT_ENVIRONMENT = {
  widgetFamily: 'systemSmall',
  colorScheme: 'light',
  widgetRenderingMode: 'fullColor',
};

function findVisibleEntry() {
  return widgetState.timeline.findLast(({ timestamp }) => timestamp <= Date.now());
}

/** Draws the widget as WidgetKit would now, without running any of the app. */
export function renderWidget(environment = {}) {
  const props = findVisibleEntry()?.props ?? {};
  const layout = loadWidgetLayout(widgetState.layouts.NextTask);
  return layout.render(props, { ...DEFAULT_ENVIRONMENT, ...environment });
}

/** Follows WidgetUserInteraction in expo-widgets, which changes only the visible entry. */
export function pressWidgetDone(renderedWidget = renderWidget()) {
  const { target } = listNodeProps(renderedWidget).find((props) => props.onButtonPress);
  const entry = findVisibleEntry();
  const layout = loadWidgetLayout(widgetState.layouts.NextTask);
  const changedProps = layout.handlePress(entry.props, { ...DEFAULT_ENVIRONMENT, target });
  entry.props = copyPropertyList({ ...entry.props, ...changedProps });
}

export function renderLiveActivity() {
  const [{ props, staleDate }] = widgetState.activities;
  const layout = loadWidgetLayout(widgetState.layouts.TaskActivity);
  return layout.render(props, { colorScheme: 'light', isStale: Date.now() >= staleDate }).banner;
}

export function findLinkDestination(node) {
  return listNodeProps(node).find((props) => props.destination)?.destination;
}
