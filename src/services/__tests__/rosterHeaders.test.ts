import { parseRoster } from '../parseRoster';

const parseStudent = (header, cells) =>
  parseRoster(Buffer.from(`${header},Email\n${cells},ana@example.edu`)).validRows[0];

test.each([
  'Student #',
  'Student No.',
  'Student Nº',
  'Student Num',
  'Student ID #',
  'Student ID (optional)',
  'student_id',
  'Student',
  'ID',
  'ID #',
  'ID No.',
  'SID',
  'EMPLID',
  'Banner ID',
  'University ID',
  'SIS User ID',
  'SIS ID',
  'Matric no',
  'Matriculation No.',
  'Registration number',
  'Reg. No',
  'Roll No',
  'Matrikel-Nr.',
  'Matrícula',
  'N° étudiant',
])('"%s" is the student ID', (title) => {
  expect(parseStudent(`${title},Name`, '001,Ana Silva')).toMatchObject({
    studentId: '001',
    name: 'Ana Silva',
  });
});

test.each(['#', 'No.', 'Username', 'Phone #', 'Course ID', 'Advisor name'])(
  '"%s" is ignored',
  (title) => {
    expect(parseStudent(`${title},Name`, '7,Ana Silva')).toMatchObject({
      studentId: undefined,
      name: 'Ana Silva',
    });
  },
);

test.each([
  'Section',
  'Section #',
  'Group No.',
  'Group name',
  'Lab',
  'Lab section',
  'Course Section',
  'Clinical group',
  'Seminar group',
])('"%s" is the group', (title) => {
  expect(parseStudent(title, '7').groupName).toBe('7');
});

test.each([
  ['Surname,Given name', 'Silva,Ana'],
  ['Family Name,Given Name(s)', 'Silva,Ana'],
  ['Surname/Family name,Forename(s)', 'Silva,Ana'],
  ['Legal Last Name,Legal First Name', 'Silva,Ana'],
  ['LNAME,FNAME', 'Silva,Ana'],
  ['Name (First),Name (Last)', 'Ana,Silva'],
  ['Preferred first name,Last name', 'Ana,Silva'],
  ['Name,Surname', 'Ana,Silva'],
  ['Nombre,Apellidos', 'Ana,Silva'],
  ['First name / Last name', 'Ana Silva'],
  ['Student’s name', 'Ana Silva'],
  ['Student full name', 'Ana Silva'],
  ['Name of student', 'Ana Silva'],
  ['Name (required)', 'Ana Silva'],
  ['Full name,First name', 'Ana Silva,Ana'],
  ['Name,Surname', 'Ana Silva,Silva'],
  ['Name,Preferred first name', 'Ana Silva,Annie'],
])('"%s" over "%s" gives the full name', (header, cells) => {
  expect(parseStudent(header, cells).name).toBe('Ana Silva');
});

test('a lone "Student" column of IDs gives no name', () => {
  expect(parseStudent('Student', 'S001')).toMatchObject({ studentId: 'S001', name: '' });
});

test('a lone "Student" column of names gives no ID', () => {
  expect(parseStudent('Student', 'Ana Silva')).toMatchObject({
    studentId: undefined,
    name: 'Ana Silva',
  });
});

test('the school’s ID wins over the platform’s in a Canvas export', () => {
  expect(parseStudent('Student,ID,SIS User ID', 'Ana Silva,98,001').studentId).toBe('001');
});
