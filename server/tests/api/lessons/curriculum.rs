//! Checks of the curated content files.

use std::collections::BTreeMap;
use std::path::Path;
use std::sync::LazyLock;

use bellside_server::http::validation::validate;
use bellside_server::lessons::curated::{CuratedLesson, read_curated_lessons};
use bellside_server::lessons::problems::find_problems;
use bellside_server::lessons::{LessonType, Question, QuestionType};
use bellside_server::sounds::Catalog;
use bellside_server::videos::VideoCatalog;

pub static CATALOG: LazyLock<Catalog> =
    LazyLock::new(|| Catalog::load(Path::new("content")).unwrap());
pub static LESSONS: LazyLock<BTreeMap<String, CuratedLesson>> =
    LazyLock::new(|| read_curated_lessons(Path::new("content")).unwrap());

/// Yields each question with a label for failure messages.
fn iter_questions() -> impl Iterator<Item = (String, &'static Question)> {
    LESSONS.iter().flat_map(|(id, lesson)| {
        lesson
            .content
            .iter_questions()
            .map(move |(block_id, question)| (format!("{id} {block_id}"), question))
    })
}

fn list_single_answer_questions(lesson: &CuratedLesson) -> Vec<&Question> {
    let questions = lesson
        .content
        .iter_questions()
        .map(|(_, question)| question);
    questions
        .filter(|question| question.question_type != QuestionType::MultipleChoice)
        .collect()
}

#[test]
fn curriculum_has_16_lessons_10_quizzes_24_cases_and_4_assessments() {
    let types = [
        LessonType::Lesson,
        LessonType::Quiz,
        LessonType::Case,
        LessonType::Assessment,
    ];

    let counts = types.map(|expected| {
        LESSONS
            .values()
            .filter(|lesson| lesson.content.lesson_type == expected)
            .count()
    });

    assert_eq!(counts, [16, 10, 24, 4]);
}

#[test]
fn every_lesson_can_be_published() {
    for (id, lesson) in LESSONS.iter() {
        assert!(
            validate(&lesson.content).is_ok(),
            "{id} exceeds a size limit"
        );
        assert_eq!(
            find_problems(&lesson.content, &CATALOG),
            BTreeMap::new(),
            "in {id}"
        );
    }
}

#[test]
fn every_highlighted_structure_is_in_its_diagram() {
    let blocks = LESSONS.values().flat_map(|lesson| &lesson.content.blocks);
    for anatomy in blocks.filter_map(|block| block.anatomy.as_ref()) {
        let diagram = serde_json::to_value(anatomy.diagram).unwrap();
        let path = format!("content/diagrams/{}.svg", diagram.as_str().unwrap());
        let svg = std::fs::read_to_string(path).unwrap();
        for structure_id in &anatomy.structure_ids {
            assert!(
                svg.contains(&format!("id=\"{structure_id}\"")),
                "unknown structure {structure_id}"
            );
        }
    }
}

#[test]
fn every_patient_renders_at_its_own_rates() {
    for (id, lesson) in LESSONS.iter() {
        if let Some(patient) = &lesson.content.patient {
            let result =
                CATALOG.validate_patient(&patient.findings, &patient.to_render_parameters());
            assert_eq!(result, Ok(()), "in {id}");
        }
    }
}

#[test]
fn every_question_has_an_explanation() {
    for (label, question) in iter_questions() {
        assert!(!question.explanation.is_empty(), "in {label}");
    }
}

#[test]
fn questions_use_only_simulated_sounds() {
    for (label, question) in iter_questions() {
        let sound = question
            .clip
            .as_ref()
            .and_then(|clip| CATALOG.get_sound(&clip.sound_id));
        assert!(
            sound.is_none_or(|sound| sound.get_simulation().is_some()),
            "in {label}"
        );
    }
}

#[test]
fn free_items_use_only_free_sounds() {
    let free_lessons: Vec<_> = LESSONS
        .iter()
        .filter(|(_, lesson)| !lesson.premium)
        .collect();
    assert_eq!(free_lessons.len(), 2);

    for block in free_lessons
        .iter()
        .flat_map(|(_, lesson)| &lesson.content.blocks)
    {
        let choice_sound_ids = block
            .question
            .iter()
            .flat_map(|question| &question.choice_sound_ids);
        for sound_id in block
            .iter_clips()
            .map(|clip| &clip.sound_id)
            .chain(choice_sound_ids)
        {
            assert!(
                !CATALOG.get_sound(sound_id).unwrap().entry.premium,
                "{sound_id} is premium"
            );
        }
    }
}

#[test]
fn correct_choice_names_the_sound_that_plays() {
    for (label, question) in
        iter_questions().filter(|(_, question)| !question.choice_sound_ids.is_empty())
    {
        let correct_sound_id = &question.choice_sound_ids[question.correct_indexes[0] as usize];
        assert_eq!(
            correct_sound_id,
            &question.clip.as_ref().unwrap().sound_id,
            "in {label}"
        );
    }
}

#[test]
fn no_distractor_shares_an_exclusion_group_with_the_answer() {
    for (label, question) in iter_questions() {
        let Some(clip) = &question.clip else { continue };
        for distractor in question
            .choice_sound_ids
            .iter()
            .filter(|id| **id != clip.sound_id)
        {
            assert!(
                !CATALOG.share_exclusion_group(&clip.sound_id, distractor),
                "{distractor} in {label}"
            );
        }
    }
}

#[test]
fn one_position_never_answers_half_of_a_quiz_or_assessment() {
    let graded_types = [LessonType::Quiz, LessonType::Assessment];
    for (id, lesson) in LESSONS
        .iter()
        .filter(|(_, lesson)| graded_types.contains(&lesson.content.lesson_type))
    {
        let questions = list_single_answer_questions(lesson);
        for position in 0..4 {
            let correct_count = questions
                .iter()
                .filter(|question| question.correct_indexes == [position])
                .count();
            assert!(
                2 * correct_count < questions.len(),
                "position {position} in {id}"
            );
        }
    }
}

#[test]
fn each_position_answers_about_a_quarter_of_all_questions() {
    let questions: Vec<&Question> = LESSONS
        .values()
        .flat_map(list_single_answer_questions)
        .collect();
    for position in 0..4 {
        let correct_count = questions
            .iter()
            .filter(|question| question.correct_indexes == [position])
            .count();
        let percent = 100 * correct_count / questions.len();
        assert!(
            (20..=30).contains(&percent),
            "position {position} answers {percent}%"
        );
    }
}

#[test]
fn every_video_id_is_in_the_library() {
    let videos = VideoCatalog::load(Path::new("content")).unwrap().videos;
    let mut video_ids = Vec::new();
    for CuratedLesson { content, .. } in LESSONS.values() {
        video_ids.extend(content.blocks.iter().flat_map(|block| &block.ref_id));
        if let Some(patient) = &content.patient {
            video_ids.push(&patient.video_id);
            video_ids.extend(&patient.echo_video_id);
        }
    }

    video_ids.retain(|id| !videos.contains_key(*id));

    assert_eq!(video_ids, Vec::<&String>::new());
}
