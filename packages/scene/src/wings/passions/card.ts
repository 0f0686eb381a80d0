import picture from './picture.jpg';

export const card = { hue: 300, picture };
