-- People appear here only by id, so deleting an account needs no change to the log.
create table change_log (
	org_id uuid not null default current_org() references orgs,
	id bigint generated always as identity,
	at timestamptz not null,
	actor_id uuid,
	subject text not null,
	subject_id uuid,
	action text not null,
	fields jsonb not null,
	primary key (org_id, id),
	foreign key (org_id, actor_id) references members
);
create index on change_log (org_id, at, id);
create index on change_log (org_id, subject_id, at, id);
call isolate('change_log');
call append_only('change_log');
