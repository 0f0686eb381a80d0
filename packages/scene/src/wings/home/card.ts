import picture from './picture.jpg';

export const card = { hue: 18, picture };
