import { LANGUAGES, type Language } from "@ledger/shared";

/** `other` is a language that the app does not speak, such as the Dutch part of a manual. */
export type TextLanguage = Language | "other";

export const TEXT_LANGUAGES: TextLanguage[] = [...LANGUAGES, "other"];

const wordsIn = (list: string): Set<string> => new Set(list.split(/\s+/));

/** Words that say nothing of a subject, without their accents. They also tell the languages apart. */
export const STOP_WORDS: Record<TextLanguage, Set<string>> = {
  en: wordsIn(`a about after again all also am an and any anything are as at be because been before being both but by
    can could d did do does doing each for from get gets getting got had has have having he here how i if in into is it
    its just keep keeps ll m many may me might much must my need needs of on once only or our please re really s seems shall she
    should so some still such than that the their them then there these they this those though to us ve very was we were
    what when where whether which while who why will with would you your`),
  es: wordsIn(`a al algo aunque como con cual cuales cuando cuanta cuantas cuanto cuantos de debe debo del desde donde e el ella en entre es esta estan
    estas este esto estos ha hace hacer hago han hay la las le lleva lo los me mi mis muy nos o para pero por porque puede
    puedo que se ser si sobre son su sus tambien tengo tiene un una unas uno unos y ya`),
  it: wordsIn(`a ad agli ai al all alla alle allo anche che ci come con cosa d da dal dall dalla degli dei del dell della
    delle dello deve devo di dove e ed essere fa fare gli ha ho i il in l la le lo ma mi mia mio ne nei nel nell nella o
    per perche posso puo qual quale quali quando quanta quante quanti quanto questa questo se si sono su sul sull sulla tra un una uno va viene`),
  fr: wordsIn(`a au aux avec c ce ces cet cette combien comment d dans de des doit dois donc du elle en est et etre faire fait faut
    il ils j je l la le les leur lorsque m ma mais me mes mon n ne nous on ont ou par peut pour pourquoi qu quand que quel
    quelle quelles quels qui quoi s sa se ses si son sont sur t un une vos votre vous y`),
  de: wordsIn(`aber als am an auch auf bei beim bis da das dass dem den der des die diese diesem dieser dieses durch ein
    eine einem einen einer eines er es fur habe haben hat ich ihr ihre im in ist kann konnen man mein meine meinem meiner
    mir mit muss mussen nach noch nur ob oder sein sich sie sind so soll sollte tun um und viel viele vom von vor wann warum was
    welche welchem welchen welcher welches wenn werden wie wir wird wo zu zum zur`),
  pt: wordsIn(`a ao aos as com como da das de deve devo do dos e ela ele em entre esta estao este faco fazer foi ha isso
    isto ja mas me meu minha muito na nas no nos num numa o onde os ou para pela pelo pode por porque posso quais qual
    quando quanta quantas quanto quantos que sao se ser seu sua tambem tem tenho um uma`),
  other: wordsIn(`aan als bij de deze dit door een en het in is kan met moet naar niet of om ook op te uit van voor
    worden wordt zijn att av den det eller er ett fra fran for har ikke inte med och og pa som til till ar ei ja
    kun tai etta jos jest nie sie lub przez oraz`),
};

/** Each of these becomes the one term `not`, so that "won't start" and "does not start" are the same words. */
export const NEGATIONS: Record<TextLanguage, Set<string>> = {
  en: wordsIn("no not never cannot cant wont dont doesnt didnt isnt arent wasnt hasnt couldnt wouldnt unable without"),
  es: wordsIn("no ni nunca sin"),
  it: wordsIn("non nessun nessuna senza"),
  fr: wordsIn("pas aucun aucune jamais sans"),
  de: wordsIn("nicht kein keine keinen keiner ohne"),
  pt: wordsIn("nao nem nunca sem"),
  other: wordsIn("niet geen"),
};

/** Everyday words that a question is told in. They are rare in manuals, yet say little of what is asked. */
export const VAGUE_WORDS =
  wordsIn(`actually almost already always anymore around away back bit came come comes coming even ever
  fine first give gives go goes going gone good happen happens instead know like little look looks lot lots made make makes
  making moment new now off ok okay one out over pretty put quite right said say says see show showing shows since something
  sometimes suddenly sure take takes taking tell thing things think today told tried try up use used using want way well went yesterday
  ahora bien cosa dice nada nuevo poco pone sale siempre solo todo vez adesso bene dice niente nuovo poco sempre solo tutto volta
  bien chose dit fois maintenant nouveau peu plus rien seulement toujours tout etwas geht gibt immer jetzt kommt macht mal mehr
  neu nichts schon sehr zeigt agora bem coisa diz mais novo pouco sempre so tudo`);

export const fold = (text: string): string =>
  /^[ -~]*$/.test(text)
    ? text.toLowerCase()
    : text.normalize("NFKD").toLowerCase().replace(/\p{M}/gu, "").replaceAll("ß", "ss").replaceAll("œ", "oe");
