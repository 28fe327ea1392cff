-- A call stages its jobs here, and a relay moves them to graphile-worker's queue. Adding a job to
-- that queue sends NOTIFY, and transactions that send one commit one at a time.
create table staged_jobs (
	org_id uuid not null default current_org(),
	staged_at timestamptz not null default now(),
	task text not null,
	payload json not null,
	priority int not null
);
call isolate('staged_jobs');

drop function enqueue_jobs;
