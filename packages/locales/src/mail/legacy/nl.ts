import type { LegacyMailText } from './letters';

export const nl: LegacyMailText = {
  view: 'Bekijk wat er van u wordt gevraagd',
  open: 'Het paleis openen',
  object: 'Ik ben er nog',
  letters({ name, owner, palace, verifier, firstHeir, date, days }) {
    const howToStop = [
      `Leest u dit? Druk dan op de knop en log in vóór ${date}. De overdracht stopt dan, en het paleis blijft van u.`,
      'Bent u een naaste die deze e-mail leest? Log dan niet in met dit adres, want ook dat stopt de overdracht.',
    ];
    return {
      verifier: [
        `${name} heeft u als vertrouwenspersoon gekozen`,
        `${owner} bewaart foto’s en verhalen in ‘${palace}’, in Family Memory Palace, en vraagt u om ons te zijner tijd het overlijden te melden. Het paleis gaat dan naar de gekozen erfgenamen.`,
        'U hoeft nu niets te doen, en u krijgt hiermee geen toegang tot het paleis. Bewaar deze e-mail. Als het zover is, logt u in met dit e-mailadres.',
      ],
      heir: [
        `${name} heeft u als erfgenaam van ‘${palace}’ gekozen`,
        `${owner} bewaart foto’s en verhalen in ‘${palace}’, in Family Memory Palace, en wil die later ook aan u nalaten.`,
        'U hoeft nu niets te doen, en u krijgt hiermee nog geen toegang. Als het zover is, schrijven we naar dit adres.',
      ],
      warning: [
        `Bent u er nog? Over ‘${palace}’`,
        `${verifier} heeft ons gemeld dat u bent overleden. Het spijt ons als dit een vergissing is. Horen we binnen ${days} dagen niets van u, dan gaat ‘${palace}’ naar ${firstHeir}.`,
        ...howToStop,
      ],
      reminder: [
        `Nogmaals: ‘${palace}’ wordt op ${date} overgedragen`,
        `${verifier} heeft ons gemeld dat u bent overleden, en sindsdien hebben we niets van u gehoord. ‘${palace}’ gaat naar ${firstHeir}.`,
        ...howToStop,
      ],
      stopped: [
        `De overdracht van ‘${palace}’ is gestopt`,
        `De overdracht is gestopt vanuit het account van ${owner}. ‘${palace}’ houdt dus dezelfde eigenaar.`,
        `Was dat iemand anders, en staat u nog in het plan? Dan kunt u opnieuw bevestigen. De ${days} dagen beginnen dan van voren af aan.`,
      ],
      inherited: [
        `‘${palace}’ is nu van u`,
        `We leven met u mee. ${owner} wilde graag dat u voor ‘${palace}’ zou zorgen, met alle foto’s en verhalen, in Family Memory Palace.`,
        'Log in met dit e-mailadres wanneer u eraan toe bent. Er is geen haast: het paleis wacht op u.',
      ],
      shared: [
        `Alle kamers van ‘${palace}’ staan voor u open`,
        `We leven met u mee. ${owner} wilde dat u door alle kamers van ‘${palace}’ kunt lopen, in Family Memory Palace, en er eigen herinneringen kunt ophangen. ${firstHeir} zorgt nu voor het paleis.`,
        'Log in met dit e-mailadres wanneer u eraan toe bent.',
      ],
      completed: [
        `‘${palace}’ is overgedragen`,
        `‘${palace}’ is overgedragen aan de mensen die ${owner} heeft gekozen. Dank u voor uw hulp. U hoeft verder niets te doen.`,
      ],
      passed: [
        `‘${palace}’ is overgedragen`,
        `Zoals in uw nalatenschapsplan stond, is ‘${palace}’ nu van ${firstHeir}. Er is niets verloren gegaan.`,
        'Is dit een vergissing? Schrijf dan naar de nieuwe eigenaar. Die kan u uitnodigen voor de kamers en alles exporteren.',
      ],
    };
  },
};
