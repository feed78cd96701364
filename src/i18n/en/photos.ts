export const photos = {
  title: 'Photo',
};
