-- A late answer that selects the same choices as the counted one would change nothing.
CREATE OR REPLACE VIEW late_answers AS
SELECT attempt_id, block_id, sequence, selected_indexes FROM answers
WHERE late AND NOT EXISTS (
    SELECT FROM answers AS counted
    WHERE counted.attempt_id = answers.attempt_id AND counted.block_id = answers.block_id
      AND NOT counted.late
      AND (counted.sequence >= answers.sequence
           OR counted.selected_indexes @> answers.selected_indexes
              AND counted.selected_indexes <@ answers.selected_indexes));
