export const photos = {
  sources: {
    camera: 'Take photo',
    library: 'Choose from gallery',
  },
  remove: 'Remove photo',
  position: 'Photo {{number, digits}} of {{total, digits}}',
  zoomHint: 'Pinch or double-tap to zoom',
  attachFailed: 'Could not add the photo. Check your free storage, or try another photo.',
  missing: {
    title: 'This photo is missing',
    message: 'Its file is damaged or no longer on this phone. You can remove it and add another.',
  },
  cameraDenied: {
    title: 'Camera access is off',
    message:
      "To take photos, allow the camera for Sarjam in your phone's settings. You can still save without a photo.",
    action: 'Open settings',
  },
  interrupted: {
    title: 'Add the photo again',
    message: 'Your phone closed Sarjam before the photo arrived. Everything else you entered is still here.',
  },
  skip: 'Continue without it',
};
