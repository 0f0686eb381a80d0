import picture from './picture.jpg';

export const card = { hue: 32, picture };
