export const accountStrings = {
  sectionTitle: 'Account',
  guest: 'Guest on this device',
};
