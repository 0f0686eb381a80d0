import type { passkeys as english } from './en';

export const passkeys: typeof english = {
  passkeys: {
    title: 'Llaves de acceso',
    hint: 'Inicie sesión sin esperar un correo.',
    about:
      'Con una llave de acceso inicia sesión igual que desbloquea su dispositivo: con la huella, la cara o el código. Podrá seguir haciéndolo por correo.',
    none: 'Aún no hay ninguna llave',
    noneHint: 'Añádala solo en un dispositivo suyo.',
    add: 'Añadir una llave de acceso',
    ready: 'Su llave de acceso está lista para la próxima vez que inicie sesión.',
    added: 'Añadida el {{when}}',
    used: 'Usada por última vez el {{when}}',
    unused: 'Aún sin usar',
    removeQuestion: '¿Quitar esta llave de acceso?',
    removeConsequence:
      'Ya no abrirá su cuenta y se cerrará la sesión en sus otros dispositivos. Podrá seguir iniciando sesión por correo.',
    notHere: 'No se puede añadir una llave de acceso en este dispositivo o en esta dirección.',
    signIn: 'Usar una llave de acceso',
  },
};
