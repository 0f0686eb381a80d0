import type { questions as english } from './en';

export const questions: typeof english = {
  childhood: {
    home: [
      'Woran erinnern Sie sich, wenn Sie an Ihr erstes Zuhause denken?',
      'Welches Geräusch oder welcher Geruch bringt Sie sofort dorthin zurück?',
    ],
    care: [
      'Wer hat sich um Sie gekümmert, als Sie klein waren?',
      'Was hat dieser Mensch immer gesagt oder getan?',
    ],
    outside: [
      'Was haben Sie gesehen, wenn Sie vor die Tür traten?',
      'Wem sind Sie unterwegs meistens begegnet?',
    ],
    food: ['Was gab es an einem gewöhnlichen Tag zu essen?', 'Wie ging es beim Essen zu?'],
    play: [
      'Was haben Sie am liebsten getan, wenn niemand etwas von Ihnen wollte?',
      'Wer war dabei, oder waren Sie lieber allein?',
    ],
    learning: [
      'Erzählen Sie von jemandem, der Ihnen als Kind etwas beigebracht hat.',
      'Wann haben Sie später wieder daran gedacht?',
    ],
    trouble: ['Erzählen Sie, wie Sie einmal Ärger bekommen haben.', 'Wie ging es danach weiter?'],
    day: [
      'Welchen Tag aus jenen Jahren sehen Sie noch genau vor sich?',
      'Warum ist Ihnen wohl gerade dieser Tag im Gedächtnis geblieben?',
    ],
    hard: ['Was war schwer daran, damals jung zu sein?', 'Was hat Ihnen darüber hinweggeholfen?'],
    grown: [
      'Wann haben Sie zum ersten Mal gespürt, dass Sie kein Kind mehr waren?',
      'Was war danach anders für Sie?',
    ],
  },
  work: {
    dream: ['Was wollten Sie früher einmal werden?', 'Was ist aus diesem Wunsch geworden?'],
    first: [
      'Was war Ihre erste Arbeit, ob bezahlt oder unbezahlt?',
      'Was wissen Sie noch vom allerersten Tag?',
    ],
    path: [
      'Wie kamen Sie zu der Arbeit, die Sie am längsten gemacht haben?',
      'Welchen anderen Weg hätten Sie einschlagen können?',
    ],
    day: [
      'Wie sah ein gewöhnlicher Arbeitstag aus, vom Aufstehen an?',
      'Welche Stunde des Tages war Ihnen die liebste?',
    ],
    skill: [
      'Worin sind Sie richtig gut geworden?',
      'Wie würden Sie es jemandem zeigen, der gerade anfängt?',
    ],
    people: [
      'Wer ist Ihnen aus Ihrem Arbeitsleben am meisten in Erinnerung geblieben?',
      'Welche Geschichte erzählen Sie gern über diesen Menschen?',
    ],
    wrong: ['Erzählen Sie von einem Tag, an dem alles schiefging.', 'Wie ist es ausgegangen?'],
    money: [
      'Wie sind Sie zurechtgekommen, wenn das Geld knapp war?',
      'Worauf haben Sie verzichtet?',
    ],
    change: [
      'Wie hat sich Ihre Arbeit im Lauf der Jahre verändert?',
      'Was vermissen Sie von früher?',
    ],
    proud: ['Auf welche Arbeit sind Sie besonders stolz?', 'Was hat sie Ihnen abverlangt?'],
  },
  love: {
    first: [
      'Wer hat Ihnen zuerst das Gefühl gegeben, wichtig zu sein?',
      'Woran haben Sie das gemerkt?',
    ],
    friend: [
      'Erzählen Sie von einer Freundschaft, die Ihnen viel bedeutet hat.',
      'Was haben Sie gern miteinander unternommen?',
    ],
    meeting: [
      'Denken Sie an einen Menschen, den Sie geliebt haben. Wie kam er in Ihr Leben?',
      'Was ist Ihnen zuerst aufgefallen?',
    ],
    young: ['Wie lernte man sich kennen, als Sie jung waren?', 'Wie war das für Sie?'],
    together: [
      'Welchen Tag mit einem lieben Menschen würden Sie gern noch einmal erleben?',
      'Welchen Augenblick sehen Sie am deutlichsten vor sich?',
    ],
    small: [
      'Mit welcher Kleinigkeit zeigen Sie, dass Sie jemanden gernhaben?',
      'Von wem haben Sie das?',
    ],
    quarrel: [
      'Erzählen Sie von einem Streit mit jemandem, der Ihnen nahestand.',
      'Wie blicken Sie heute darauf zurück?',
    ],
    keepsake: [
      'Welcher Gegenstand oder welches Lied erinnert Sie an jemanden?',
      'Welche Geschichte steckt dahinter?',
    ],
    missing: ['Wer fehlt Ihnen?', 'Was würden Sie diesem Menschen heute gern erzählen?'],
    learned: [
      'Was wissen Sie heute über die Liebe, was Sie mit zwanzig nicht wussten?',
      'Wodurch haben Sie das gelernt?',
    ],
  },
  advice: {
    given: [
      'Was war der beste Rat, den Sie je bekommen haben?',
      'Wann hatten Sie ihn am nötigsten?',
    ],
    younger: [
      'Was würden Sie sich selbst mit achtzehn sagen?',
      'Was war damals in Ihrem Leben los?',
    ],
    choice: ['Welche Entscheidung hat Ihr Leben am meisten verändert?', 'Was gab den Ausschlag?'],
    mistake: [
      'Aus welchem Fehler haben Sie etwas gelernt?',
      'Was haben Sie danach anders gemacht?',
    ],
    hard: [
      'Was hat Ihnen in schweren Zeiten Halt gegeben?',
      'Erzählen Sie, wie es Ihnen einmal geholfen hat.',
    ],
    mind: ['Worüber denken Sie heute anders als früher?', 'Wie kam es dazu?'],
    joy: [
      'Was macht einen gewöhnlichen Tag zu einem guten?',
      'Wann hatten Sie zuletzt so einen Tag?',
    ],
    keep: [
      'Welche Gewohnheit oder welcher Brauch soll weiterleben?',
      'Wie hat das einmal angefangen?',
    ],
    remember: ['Wie möchten Sie in Erinnerung bleiben?', 'Welche Geschichte zeigt das am besten?'],
    message: [
      'Was möchten Sie jemandem sagen, der dies in fünfzig Jahren hört?',
      'Gibt es etwas, wonach ich nicht gefragt habe und das Sie noch erzählen möchten?',
    ],
  },
};
