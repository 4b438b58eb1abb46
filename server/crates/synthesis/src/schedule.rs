/// Times are in seconds from the start of the clip.
#[derive(Clone, Debug, PartialEq)]
pub struct Schedule {
    pub duration_s: f32,
    pub beats: Vec<Beat>,
    pub breaths: Vec<Breath>,
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Beat {
    pub s1_s: f32,
    pub a2_s: f32,
    pub p2_s: f32,
    /// For the last beat, the first beat's S1 plus the clip's duration.
    pub next_s1_s: f32,
    /// From 0 at the end of expiration to 1 at the end of inspiration.
    pub lung_inflation: f32,
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Breath {
    pub inspiration_start_s: f32,
    pub expiration_start_s: f32,
    pub expiration_end_s: f32,
}
