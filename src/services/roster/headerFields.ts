import deburr from 'lodash/deburr';

/** Each is matched against the results of `normalizeTitle`. */
const TITLE_PATTERNS = {
  email:
    /^(student|school|primary|user|university|campus)?(e?mail|correo|courriel)(address|adresse|electronico)?$/,
  name: /^((students?|learner|participant)?(full|display|legal)?name(ofstudent)?|lastfirst|nombre(completo)?|nomcomplet)$/,
  givenName: /^(student)?(legal)?((name)?first(name)?|givenname|forename|fname|vorname|prenom)s?$/,
  preferredName: /^preferred(first|given)?(name)?$/,
  familyName:
    /^(student)?(legal)?((name)?last(name)?|familyname|surname|lname|nachname|nom(defamille)?|apellido)s?$/,
  studentId:
    /^((student|matric(ulation)?|matrikel|reg(istration)?|roll|enroll?ment|candidate)(id|no|idno)|(sis(user)?|orgdefined|banner|university|campus|empl|s)id|idno|matric(ula|ule|ola)?|nod?etudiant)$/,
  genericId: /^id$/,
  /** Holds names in some exports, and IDs in others. */
  student: /^student$/,
  groupName:
    /^(lab|(lab|tutorial|seminar|clinical|course|class|student)?(group|section|cohort|team|gruppe|groupe|grupo))(s|name|no)?$/,
};

type Field = keyof typeof TITLE_PATTERNS;

/** Drops case, accents, spaces and punctuation, and spells every form of "number" as "no". */
function normalizeTitle(title: string): string {
  return deburr(title)
    .toLowerCase()
    .replace(/#|№|n[°º]|numero|(number|nummer|num|nbr|nr)\b/g, 'no')
    .replace(/[^a-z0-9]/g, '');
}

/** A title also counts without its remark in parentheses, and as each side of a slash. */
function listSpellings(title: string): string[] {
  return [title, ...title.replace(/\([^()]*\)/g, '').split('/')].map(normalizeTitle);
}

/** Returns the index of the first column that is titled as `field`, or -1. */
export function findField(header: string[], field: Field): number {
  return header.findIndex((title) =>
    listSpellings(title).some((spelling) => TITLE_PATTERNS[field].test(spelling)),
  );
}

export function countKnownFields(cells: string[]): number {
  return (Object.keys(TITLE_PATTERNS) as Field[]).filter((field) => findField(cells, field) >= 0)
    .length;
}
