import type { LegacyMailText } from './letters';

export const de: LegacyMailText = {
  view: 'Ansehen, worum Sie gebeten werden',
  open: 'Palast öffnen',
  object: 'Ich bin noch da',
  letters({ name, owner, palace, verifier, firstHeir, date, days }) {
    const howToStop = [
      `Wenn Sie dies lesen, drücken Sie bitte auf „Ich bin noch da“, und melden Sie sich vor dem ${date} an. Das stoppt die Übergabe, und der Palast gehört weiter Ihnen.`,
      'Wenn Sie zur Familie gehören und dieses Postfach lesen, melden Sie sich bitte nicht mit dieser Adresse an, denn auch das stoppt die Übergabe.',
    ];
    return {
      verifier: [
        `${name} hat Sie als Vertrauensperson benannt`,
        `${owner} bewahrt in „${palace}“ bei Family Memory Palace Fotos und Geschichten auf und bittet Sie, uns eines Tages den Todesfall zu bestätigen. Der Palast geht dann an die gewählten Erben.`,
        'Jetzt müssen Sie nichts tun, und Sie erhalten dadurch keinen Zugang zum Palast. Bitte bewahren Sie diese E-Mail auf. Wenn es so weit ist, melden Sie sich mit dieser Adresse an.',
      ],
      heir: [
        `${name} möchte Ihnen „${palace}“ hinterlassen`,
        `${owner} bewahrt in „${palace}“ bei Family Memory Palace Fotos und Geschichten auf und möchte sie eines Tages auch Ihnen hinterlassen.`,
        'Jetzt müssen Sie nichts tun, und Sie erhalten dadurch noch keinen Zugang. Wenn es so weit ist, schreiben wir an diese Adresse.',
      ],
      warning: [
        `Sind Sie noch da? Es geht um „${palace}“`,
        `${verifier} hat uns mitgeteilt, dass Sie verstorben sind. Es tut uns leid, falls das ein Irrtum ist. Hören wir innerhalb von ${days} Tagen nichts von Ihnen, geht „${palace}“ an ${firstHeir}.`,
        ...howToStop,
      ],
      reminder: [
        `Zweite Nachricht: „${palace}“ wird am ${date} übergeben`,
        `${verifier} hat uns mitgeteilt, dass Sie verstorben sind, und seitdem haben wir nichts von Ihnen gehört. „${palace}“ geht an ${firstHeir}.`,
        ...howToStop,
      ],
      stopped: [
        `Die Übergabe von „${palace}“ wurde gestoppt`,
        `Die Übergabe wurde über das Konto von ${owner} gestoppt. „${palace}“ bleibt also in denselben Händen.`,
        `Falls das jemand anderes war und der Plan Sie noch nennt, können Sie erneut bestätigen. Die ${days} Tage beginnen dann von vorn.`,
      ],
      inherited: [
        `„${palace}“ gehört jetzt Ihnen`,
        `Unser herzliches Beileid. ${owner} hat sich gewünscht, dass Sie „${palace}“ mit allen Fotos und Geschichten bei Family Memory Palace bewahren.`,
        'Melden Sie sich mit dieser E-Mail-Adresse an, wenn Sie so weit sind. Es eilt nicht: Der Palast wartet auf Sie.',
      ],
      shared: [
        `Alle Räume von „${palace}“ stehen Ihnen offen`,
        `Unser herzliches Beileid. ${owner} hat sich gewünscht, dass Sie bei Family Memory Palace durch alle Räume von „${palace}“ gehen und eigene Erinnerungen aufhängen können. ${firstHeir} kümmert sich jetzt um den Palast.`,
        'Melden Sie sich mit dieser E-Mail-Adresse an, wenn Sie so weit sind.',
      ],
      completed: [
        `„${palace}“ wurde übergeben`,
        `„${palace}“ ist an die Menschen gegangen, die ${owner} gewählt hat. Danke für Ihre Hilfe. Sie müssen nichts weiter tun.`,
      ],
      passed: [
        `„${palace}“ wurde übergeben`,
        `Wie in Ihrem Nachlassplan festgelegt, gehört „${palace}“ jetzt ${firstHeir}. Nichts darin ist verloren gegangen.`,
        'Falls das ein Irrtum ist, schreiben Sie bitte dieser Person. Sie kann Sie in die Räume einladen und alles exportieren.',
      ],
    };
  },
};
