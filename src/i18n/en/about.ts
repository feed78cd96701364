export const about = {
  title: 'About and privacy',
};
