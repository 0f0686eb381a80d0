import picture from './picture.jpg';

export const card = { hue: 8, picture };
