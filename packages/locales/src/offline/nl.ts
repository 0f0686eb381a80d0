import type { offline as english } from './en';

export const offline: typeof english = {
  offline: {
    note: 'Geen verbinding',
    smallerCopy: 'Geen verbinding: dit is een kleinere kopie',
    noPicture: 'Deze foto staat niet op dit apparaat. U ziet hem zodra er weer verbinding is.',
    noPreview: 'Dit apparaat kan dit bestand niet tonen. Het verschijnt zodra het is geüpload.',
    video: 'Er is geen verbinding. De video kan worden afgespeeld zodra die terug is.',
    voice: 'Er is geen verbinding. Het spraakbericht kan worden afgespeeld zodra die terug is.',
    search: 'Er is geen verbinding. Zoeken kan weer zodra die terug is.',
  },
};
