import type { offline as english } from './en';

export const offline: typeof english = {
  offline: {
    note: 'Sin conexión',
    smallerCopy: 'Sin conexión: esta es una copia más pequeña',
    noPicture: 'Esta foto no está en este dispositivo. Aparecerá cuando vuelva la conexión.',
    noPreview: 'Este dispositivo no puede mostrar este archivo. Aparecerá cuando se haya subido.',
    video: 'No hay conexión. Podrá ver el vídeo cuando vuelva a haberla.',
    voice: 'No hay conexión. Podrá escuchar la nota de voz cuando vuelva a haberla.',
    search: 'No hay conexión. Podrá buscar cuando vuelva a haberla.',
  },
};
