export const storageStrings = {
  readFailed: 'Your tasks could not be opened just now. Nothing has been changed or lost.',
  newerFormat:
    'A newer version of Dayfern saved your data. Update the app to open it all. Nothing has been lost.',
  writeFailed:
    'Your latest changes are not saved yet. This device may be full. Free some space, and keep Dayfern open until this note goes.',
  writeFailedToast: 'That could not be saved yet. This device may be full.',
  damagedValue:
    'A small part of your saved data could not be read. A copy of it has been kept, and everything else is here.',
};
