import picture from './picture.jpg';

export const card = { hue: 152, picture };
