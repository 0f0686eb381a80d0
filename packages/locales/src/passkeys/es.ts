import type { passkeys as english } from './en';

export const passkeys: typeof english = {
  passkeys: {
    title: 'Llaves de acceso',
    hint: 'Entre sin esperar un correo.',
    about:
      'Con una llave de acceso entra igual que desbloquea su dispositivo: con la huella, la cara o el código. Podrá seguir entrando por correo.',
    none: 'Aún no hay ninguna llave',
    noneHint: 'Añádala solo en un dispositivo suyo.',
    add: 'Añadir una llave de acceso',
    ready: 'Su llave de acceso está lista para la próxima vez que entre.',
    added: 'Añadida el {{when}}',
    used: 'Usada por última vez el {{when}}',
    unused: 'Aún sin usar',
    remove: 'Quitar',
    removeQuestion: '¿Quitar esta llave de acceso?',
    removeConsequence:
      'Ya no abrirá su cuenta y se cerrará la sesión en sus otros dispositivos. Podrá seguir entrando por correo.',
    notHere: 'No se puede añadir una llave de acceso en este dispositivo o en esta dirección.',
    signIn: 'Entrar con llave de acceso',
  },
};
