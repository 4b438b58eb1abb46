use super::{TestApp, TestUser};

impl TestApp {
    /// Gives `educator` a class with `student` in it, and a published and a draft lesson.
    pub async fn insert_educator_work(&self, educator: &TestUser, student: &TestUser) {
        self.execute_sql(&format!(
            "INSERT INTO classes (name, institution_id, educator_id, join_code)
             SELECT 'Nursing 2', institution_id, id, 'ABCD2345' FROM users WHERE id = '{0}';
             INSERT INTO memberships (class_id, user_id, status) SELECT id, '{1}', 'active' FROM classes;
             INSERT INTO seats (institution_id, user_id, source) SELECT institution_id, '{1}', 'class' FROM classes;
             INSERT INTO lessons (id, institution_id, owner_id, premium)
             SELECT unnest(ARRAY['draft', 'published']), institution_id, educator_id, false FROM classes;
             INSERT INTO lesson_versions (lesson_id, content, type, title, summary, duration_min,
                                          nursing_track, pass_mark, step_count, question_ids)
             VALUES ('published', '{{}}', 'lesson', 'Murmurs', '', 5, false, 70, 0, '{{}}');
             UPDATE lessons SET published_version_id = lesson_versions.id FROM lesson_versions
             WHERE lessons.id = 'published' AND lesson_id = 'published'",
            educator.id, student.id,
        ))
        .await;
    }
}
