/** The app group's UserDefaults and ActivityKit's activities, after the Swift of expo-widgets. */
export const widgetState = { layouts: {}, timeline: [], activities: [] };

export function resetWidgetState() {
  Object.assign(widgetState, { timeline: [], activities: [] });
}

/** UserDefaults raises an exception for a value that is not a property list. */
export function copyPropertyList(propertyList) {
  return JSON.parse(
    JSON.stringify(propertyList, (key, value) => {
      if (value === null || value === undefined || typeof value === 'function')
        throw new Error(`Key "${key}" has the value ${value}, which is not a property list`);
      return value;
    }),
  );
}

class Widget {
  constructor(name, layout) {
    widgetState.layouts[name] = layout;
  }
  updateTimeline(entries) {
    widgetState.timeline = copyPropertyList(entries);
  }
  getTimeline() {
    return copyPropertyList(widgetState.timeline);
  }
}

class LiveActivity {
  async update(propsJson, staleDate) {
    Object.assign(this, { props: JSON.parse(propsJson), staleDate });
  }
  async end() {
    widgetState.activities = widgetState.activities.filter((activity) => activity !== this);
  }
}

class LiveActivityFactory {
  constructor(name, layout) {
    widgetState.layouts[name] = layout;
  }
  start(propsJson, _url, staleDate) {
    const activity = new LiveActivity();
    void activity.update(propsJson, staleDate);
    widgetState.activities.push(activity);
    return activity;
  }
  getInstances() {
    return widgetState.activities;
  }
}

export const nativeWidgets = { Widget, LiveActivityFactory };
