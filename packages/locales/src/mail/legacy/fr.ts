import type { LegacyMailText } from './letters';

export const fr: LegacyMailText = {
  view: 'Voir ce qui vous est demandé',
  open: 'Ouvrir le palais',
  object: 'Je suis toujours là',
  letters({ name, owner, palace, verifier, firstHeir, date, days }) {
    const howToStop = [
      `Si vous lisez ceci, appuyez sur le bouton et connectez-vous avant le ${date}. La transmission s’arrêtera et le palais restera le vôtre.`,
      'Si vous êtes un proche et lisez cette messagerie, ne vous connectez pas avec cette adresse\u00a0: cela arrêterait aussi la transmission.',
    ];
    return {
      verifier: [
        `${name} fait de vous sa personne de confiance`,
        `${owner} conserve des photos et des histoires dans «\u00a0${palace}\u00a0», sur Family Memory Palace, et compte sur vous pour nous confirmer un jour son décès. Le palais ira alors aux personnes de son choix.`,
        'Vous n’avez rien à faire pour l’instant, et cela ne vous donne pas accès au palais. Gardez ce message. Le moment venu, connectez-vous avec cette adresse e-mail.',
      ],
      heir: [
        `${name} souhaite vous transmettre «\u00a0${palace}\u00a0»`,
        `${owner} conserve des photos et des histoires dans «\u00a0${palace}\u00a0», sur Family Memory Palace, et vous compte parmi ses héritiers.`,
        'Vous n’avez rien à faire pour l’instant, et cela ne vous donne pas encore accès au palais. Nous écrirons à cette adresse le moment venu.',
      ],
      warning: [
        `Êtes-vous toujours là\u00a0? Au sujet de «\u00a0${palace}\u00a0»`,
        `${verifier} nous a annoncé votre décès. Nous sommes désolés s’il s’agit d’une erreur. Sans nouvelles de vous sous ${days} jours, «\u00a0${palace}\u00a0» sera transmis à ${firstHeir}.`,
        ...howToStop,
      ],
      reminder: [
        `Rappel\u00a0: «\u00a0${palace}\u00a0» sera transmis le ${date}`,
        `${verifier} nous a annoncé votre décès, et nous sommes sans nouvelles de vous depuis. «\u00a0${palace}\u00a0» sera transmis à ${firstHeir}.`,
        ...howToStop,
      ],
      stopped: [
        `La transmission de «\u00a0${palace}\u00a0» est arrêtée`,
        `${owner}, ou une personne utilisant son compte, a arrêté la transmission. «\u00a0${palace}\u00a0» ne change donc pas de mains.`,
        `Si c’était quelqu’un d’autre et que le plan vous désigne toujours, vous pouvez confirmer à nouveau. Les ${days} jours recommenceront alors.`,
      ],
      inherited: [
        `«\u00a0${palace}\u00a0» est désormais à vous`,
        `Toutes nos condoléances. ${owner} souhaitait vous confier «\u00a0${palace}\u00a0», avec toutes ses photos et ses histoires, sur Family Memory Palace.`,
        'Connectez-vous avec cette adresse e-mail quand vous le souhaiterez. Rien ne presse\u00a0: le palais vous attend.',
      ],
      shared: [
        `Toutes les salles de «\u00a0${palace}\u00a0» vous sont ouvertes`,
        `Toutes nos condoléances. ${owner} souhaitait que vous puissiez parcourir toutes les salles de «\u00a0${palace}\u00a0», sur Family Memory Palace, et y accrocher vos souvenirs. ${firstHeir} en prend soin désormais.`,
        'Connectez-vous avec cette adresse e-mail quand vous le souhaiterez.',
      ],
      completed: [
        `«\u00a0${palace}\u00a0» a été transmis`,
        `«\u00a0${palace}\u00a0» a été transmis aux personnes choisies par ${owner}. Merci de votre aide. Vous n’avez plus rien à faire.`,
      ],
      passed: [
        `«\u00a0${palace}\u00a0» a été transmis`,
        `Comme le prévoyait votre plan de transmission, «\u00a0${palace}\u00a0» appartient désormais à ${firstHeir}. Rien n’a été perdu.`,
        'S’il s’agit d’une erreur, écrivez à cette personne. Elle peut vous inviter dans le palais et exporter tout ce qu’il contient.',
      ],
    };
  },
};
