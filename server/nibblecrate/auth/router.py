from http import HTTPStatus

from fastapi import APIRouter

from nibblecrate.accounts.schemas import ProviderName
from nibblecrate.auth.models import CodePurpose
from nibblecrate.auth.providers.identity import ProviderCredential, VerifiedIdentity
from nibblecrate.auth.schemas import EmailSignIn, EmailSignInRequest, ProviderSignIn, SessionRead
from nibblecrate.auth.service import sign_in
from nibblecrate.auth.sessions import end_session
from nibblecrate.auth.verification_codes import consume_verification_code, send_verification_code
from nibblecrate.dependencies import CallerDep, ClientHostDep, ContextDep, SessionDep
from nibblecrate.enums import Provider

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/email", status_code=HTTPStatus.NO_CONTENT)
async def request_sign_in_email(
    body: EmailSignInRequest, session: SessionDep, context: ContextDep, client_host: ClientHostDep
) -> None:
    await send_verification_code(
        session=session, context=context, purpose=CodePurpose.SIGN_IN, email=body.email, client_host=client_host
    )


@router.post("/email/verify")
async def sign_in_with_email(body: EmailSignIn, session: SessionDep, context: ContextDep) -> SessionRead:
    await consume_verification_code(
        session=session,
        settings=context.settings,
        purpose=CodePurpose.SIGN_IN,
        email=body.email,
        typed_code=body.verification_code,
    )
    verified_identity = VerifiedIdentity(
        provider=Provider.EMAIL, subject=body.email, email=body.email, is_email_proved=True, display_name=None
    )
    return await sign_in(session=session, settings=context.settings, verified_identity=verified_identity)


@router.post("/sign-out", status_code=HTTPStatus.NO_CONTENT)
async def sign_out(caller: CallerDep, session: SessionDep) -> None:
    await end_session(session=session, session_id=caller.session_id)


# This route is last, because its path also matches the routes above.
@router.post("/{provider}")
async def sign_in_with_provider(
    provider: ProviderName, body: ProviderSignIn, session: SessionDep, context: ContextDep
) -> SessionRead:
    credential = ProviderCredential(**body.model_dump())
    verified_identity = await context.identity_verifier.verify_credential(Provider(provider), credential)
    return await sign_in(session=session, settings=context.settings, verified_identity=verified_identity)
