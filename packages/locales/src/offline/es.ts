import type { offline as english } from './en';

export const offline: typeof english = {
  offline: {
    note: 'Sin conexión',
    smallerCopy: 'Sin conexión: esta es una copia más pequeña',
    noPicture: 'Esta foto no está en este dispositivo. Aparecerá cuando vuelva la conexión.',
    noPreview: 'Este dispositivo no puede mostrar este archivo. Aparecerá cuando se haya subido.',
    video: 'No hay conexión. El vídeo se podrá ver cuando vuelva.',
    voice: 'No hay conexión. La nota de voz se podrá escuchar cuando vuelva.',
    search: 'No hay conexión. Se podrá buscar cuando vuelva.',
  },
};
